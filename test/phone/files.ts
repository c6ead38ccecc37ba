// The phone's files and network. See fakeFileSystem.ts and fakeNetwork.ts for the controls.
import { removeDisk } from './fakeFileSystem';

jest.mock('expo-file-system', () => jest.requireActual('./fakeFileSystem').expoFileSystem);
jest.mock('expo-network', () => jest.requireActual('./fakeNetwork').expoNetwork);
jest.mock('expo/fetch', () => jest.requireActual('./fakeNetwork').expoFetch);

afterAll(removeDisk);
