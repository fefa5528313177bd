import { runExpo } from './expo-command';

void runExpo(['export', '--platform', 'web'], { projectDirectory: 'dev' });
