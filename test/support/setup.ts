import './device/crypto';
import './device/files';
import './device/intl';
import './device/lock';
import './device/region';
import './device/storage';
import './device/views';
