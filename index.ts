import { createCrashlyticsReporter } from '@/device/crashlyticsReporter';
import { createDeviceServices } from '@/device/deviceServices';
import { registerApp } from '@/registerApp';

registerApp(createDeviceServices(createCrashlyticsReporter()));
