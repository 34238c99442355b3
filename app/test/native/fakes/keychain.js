const secrets = new Map();

/** As in the library, a read on a phone with no passcode succeeds and shows no prompt. */
const sensor = {hasPasscode: false, recognises: true};

function prompt({accessControl}) {
  if (accessControl && sensor.hasPasscode && !sensor.recognises) {
    throw new Error('Authentication failed');
  }
}

module.exports = {
  sensor,
  isPasscodeAuthAvailable: async () => sensor.hasPasscode,
  getSupportedBiometryType: async () => 'FaceID',
  getGenericPasswordForOptions: async options => (prompt(options), secrets.get(options.service) ?? false),
  setGenericPasswordForOptions: async ({service}, username, password) => secrets.set(service, {username, password}),
  resetGenericPasswordForOptions: async ({service}) => secrets.delete(service),
};
