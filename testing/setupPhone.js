// Only what needs a device is replaced. Each test starts as a fresh install.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { cleanup } from '@testing-library/react-native';

import { database } from '@/db/database';

import { removePhoneFolder } from './phoneFolder';

jest.mock('../node_modules/expo-sqlite/build/ExpoSQLite', () => require('./nativeSqlite'));
jest.mock('../node_modules/expo-sqlite/build/SQLiteDevToolsClient');
jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));
jest.mock('expo-constants', () => ({ __esModule: true, ...jest.requireActual('expo-constants'), default: { expoConfig: require('../app.config').default } }));
jest.mock('@react-native-async-storage/async-storage', () => require('@react-native-async-storage/async-storage/jest/async-storage-mock'));
jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));

afterEach(async () => {
	cleanup();
	jest.useRealTimers();
	await database.close();
	await AsyncStorage.clear();
	removePhoneFolder();
});
