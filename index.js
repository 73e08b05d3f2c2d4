// The production entry: makes the real adapters and hands them to the app.
import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { App } from './App';
import { createBackend } from './services/backend.service';
import { startCrashReports } from './services/crashReports.service';
import { connectFirebase } from './services/firebase.service';
import { createPushChannel } from './services/pushChannel.service';

const settings = Constants.expoConfig.extra;

startCrashReports(settings.sentryDsn);

const adapters = {
  backend: createBackend(connectFirebase(settings.firebase)),
  push: createPushChannel({ hasGateway: settings.hasPushGateway }),
};

registerRootComponent(() => <App adapters={adapters} />);
