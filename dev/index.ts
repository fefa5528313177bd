import './preview.css';

import { registerApp } from '@/register-app';

import { browserServices } from './browser-services';

registerApp(browserServices);
