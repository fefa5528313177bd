import { registerApp } from '@/register-app';
import { expoServices } from '@/services/expo/expo-services';

registerApp(expoServices);
