// Android takes an update only under the key of the first install, and uninstalling removes the
// journal. So a release is signed with the builder's own key, or not built.

def names = ['SETDOWN_KEYSTORE', 'SETDOWN_KEYSTORE_PASSWORD', 'SETDOWN_KEY_ALIAS']
def setting = { name -> project.findProperty(name) ?: System.getenv(name) }
def missing = names.findAll { !setting(it) }

android.buildTypes.release.signingConfig = missing ? null : android.signingConfigs.create('own') { key ->
    key.storeFile = project.file(setting('SETDOWN_KEYSTORE'))
    key.storePassword = setting('SETDOWN_KEYSTORE_PASSWORD')
    key.keyAlias = setting('SETDOWN_KEY_ALIAS')
    key.keyPassword = setting('SETDOWN_KEY_PASSWORD') ?: setting('SETDOWN_KEYSTORE_PASSWORD')
}

gradle.taskGraph.whenReady { graph ->
    def isRelease = graph.allTasks.any { it.project == project && it.name ==~ /(assemble|bundle|install|package)Release/ }
    if (missing && isRelease) {
        throw new GradleException("A Setdown release needs your own signing key. Set ${missing.join(', ')} in ~/.gradle/gradle.properties or in the environment. docs/phone.md says how to make a key.")
    }
}
