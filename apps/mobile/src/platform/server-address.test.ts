import Constants from 'expo-constants';
import { serverAddress } from './server-address';
import { serverAddress as webServerAddress } from './server-address.web';

jest.mock('expo-constants', () => ({ __esModule: true, default: { expoConfig: {} } }));

function build({ development = false, setting = '', hostUri }) {
  globalThis.__DEV__ = development;
  process.env.EXPO_PUBLIC_API_URL = setting;
  Constants.expoConfig.hostUri = hostUri;
}

afterEach(() => build({ development: true }));

describe('a development build', () => {
  it.each([
    ['192.168.1.20:8081', 'http://192.168.1.20:4000'],
    ['laptop.local:8081/path', 'http://laptop.local:4000'],
    ['[fd00::12]:8081', 'http://[fd00::12]:4000'],
    [undefined, 'http://localhost:4000'],
  ])('served from %s finds the server at %s', (hostUri, expected) => {
    build({ development: true, hostUri });
    expect(serverAddress()).toBe(expected);
  });

  it('prefers the setting, even over plain HTTP', () => {
    build({ development: true, setting: 'http://10.0.0.5:5000', hostUri: '192.168.1.20:8081' });
    expect(serverAddress()).toBe('http://10.0.0.5:5000');
  });
});

describe('a release build', () => {
  it.each([
    'https://college.example',
    'https://college.example/',
    'https://college.example/api/',
    ' HTTPS://College.example ',
  ])('reads "%s" as the one origin', (setting) => {
    build({ setting });
    expect(serverAddress()).toBe('https://college.example');
  });

  it.each([
    ['', /https:\/\/ address, but it is not set/],
    ['http://college.example', /https:\/\/ address, but it is http:\/\/college\.example/],
    ['college.example', /EXPO_PUBLIC_API_URL must be/],
    ['https://college.example/lectern', /with no path/],
    ['https://name@college.example', /EXPO_PUBLIC_API_URL must be/],
  ])('refuses "%s" and says why', (setting, message) => {
    build({ setting, hostUri: '192.168.1.20:8081' });
    expect(serverAddress).toThrow(message);
  });
});

describe('the web build', () => {
  beforeAll(() => {
    window.location = { origin: 'http://127.0.0.1:4000' };
  });

  it("uses the page's origin unless the setting names another", () => {
    build({});
    expect(webServerAddress()).toBe('http://127.0.0.1:4000');
    build({ setting: 'https://api.college.example/' });
    expect(webServerAddress()).toBe('https://api.college.example');
  });
});
