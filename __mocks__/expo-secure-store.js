// Jest uses this in place of the keychain. Like the real one on iOS, it outlives a fresh install.
const items = new Map();

export const AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY = 1;

export const getItemAsync = async (key) => items.get(key) ?? null;

export const setItemAsync = async (key, value) => void items.set(key, value);

export const deleteItemAsync = async (key) => void items.delete(key);
