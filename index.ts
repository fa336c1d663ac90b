// The system starts a background task without any screen, so it is defined here.
import './services/notifications/backgroundTask';
// A browser offers to install the app, or brings a new release, whichever screen is open.
import './services/webApp';
import 'expo-router/entry';
