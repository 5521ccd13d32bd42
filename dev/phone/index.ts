import { createPhoneServices } from '../../src/platform/create-phone-services';
import { registerApp } from '../../src/register-app';

registerApp({ ...createPhoneServices() });
