// What every test under the phones' presets runs on.
import './phone/device';
import './phone/files';
import './phone/sensors';
