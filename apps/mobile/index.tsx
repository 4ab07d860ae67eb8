import '@expo/metro-runtime';
import { registerApp } from './src/Root';
import { createAppServices } from './src/services/shell/startup/createAppServices';

registerApp(createAppServices(process.env.EXPO_PUBLIC_API_URL ?? 'http://localhost:4000'));
