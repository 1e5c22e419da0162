import './device/crypto';
import './device/files';
import './device/lock';
import './device/region';
import './device/storage';
import './device/views';
