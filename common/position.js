const toOneDecimal = (degrees) => Math.round(degrees * 10) / 10;

/** A position to about 11 km. The device applies this before sending, and the server again. */
export const coarsen = ({ latitude, longitude }) => ({
  latitude: toOneDecimal(latitude),
  longitude: toOneDecimal(longitude),
});
