/** The local time and the zone in which Jest tests, browser tests and screenshots start. */
module.exports = {
  DEFAULT_TIME: '2027-01-09T09:41',
  DEFAULT_TIME_ZONE: 'Europe/Berlin',
};
