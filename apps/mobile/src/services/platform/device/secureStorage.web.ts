import AsyncStorage from '@react-native-async-storage/async-storage';
import type { KeyValueStorage } from './types';

/** Browsers have no keychain; origin-scoped storage is the closest equivalent. */
export const secureStorage: KeyValueStorage = AsyncStorage;
