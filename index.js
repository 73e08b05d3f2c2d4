// The production entry: makes the real adapters and hands them to the app.
import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { App } from './App';
import { createBackend } from './services/backend.service';
import { startCrashReports } from './services/crashReports.service';
import { connectFirebase } from './services/firebase.service';

const settings = Constants.expoConfig.extra;

startCrashReports(settings.sentryDsn);

const adapters = { backend: createBackend(connectFirebase(settings.firebase)) };

registerRootComponent(() => <App adapters={adapters} />);
