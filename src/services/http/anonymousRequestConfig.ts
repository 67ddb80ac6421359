/** The axios options of every request. They override what the phone would add about its user. */
export const anonymousRequestConfig = {
  timeout: 10_000,
  // Unlike a browser, React Native stores and sends cookies by default.
  withCredentials: false,
  headers: {
    Accept: 'application/json',
    // Left unset, iOS sends the user's language and region, and the OS build.
    'Accept-Language': '*',
    'User-Agent': 'Hourtag',
  },
};
