function isHttpsAddress(text) {
  if (!URL.canParse(text)) return false;
  const { protocol, search, hash, username } = new URL(text);
  return protocol === 'https:' && !search && !hash && !username;
}

/**
 * Wraps Metro's configuration so that a phone's release bundle fails without an HTTPS server.
 * Every release build goes through Metro, and only Metro knows both the platform and the mode.
 */
module.exports = function requireHttpsServer(config) {
  const address = (process.env.EXPO_PUBLIC_SERVER_URL ?? '').trim();
  const { getTransformOptions } = config.transformer;
  return {
    ...config,
    transformer: {
      ...config.transformer,
      getTransformOptions(entryPoints, options, ...rest) {
        const isPhoneRelease = !options.dev && ['ios', 'android'].includes(options.platform);
        if (isPhoneRelease && !isHttpsAddress(address)) {
          throw new Error(
            'A release build needs EXPO_PUBLIC_SERVER_URL to be the HTTPS address of your server, ' +
              `such as https://fellway.example. It is ${address ? `"${address}"` : 'not set'}.`,
          );
        }
        return getTransformOptions(entryPoints, options, ...rest);
      },
    },
  };
};
