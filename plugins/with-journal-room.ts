import { AndroidConfig, type ConfigPlugin, withGradleProperties } from 'expo/config-plugins';

const JOURNAL_ROOM_MB = '512';

/** AsyncStorage caps its Android database at 6 MB, which about ten years of journal would fill. */
const withJournalRoom: ConfigPlugin = (config) =>
	withGradleProperties(config, (mod) => {
		AndroidConfig.BuildProperties.updateAndroidBuildProperty(
			mod.modResults,
			'AsyncStorage_db_size_in_MB',
			JOURNAL_ROOM_MB,
		);
		return mod;
	});

export default withJournalRoom;
