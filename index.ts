import './services/timeZones';
// The system starts a background task without any screen, so it is defined here.
import './services/notifications/backgroundTask';
import 'expo-router/entry';
