import { registerApp } from '../src/register-app';
import { parseParameters } from './parameters';
import { createBrowserServices } from './services/create-browser-services';

registerApp(createBrowserServices(parseParameters(window.location.search)));
