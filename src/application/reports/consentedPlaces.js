import { activeConsent } from '../../domain/profile';

/**
 * The only way from the location store to the network. Without consent for
 * this recipient and relay, the store is not even read.
 */
export async function consentedPlaces(locations, identity, readings) {
  const givenAtSec = activeConsent(identity)?.givenAtSec ?? Infinity;
  const coveredIds = readings
    .filter(({ takenAtSec }) => takenAtSec > givenAtSec)
    .map(({ id }) => id);
  return coveredIds.length > 0 ? locations.readPlaces(coveredIds) : new Map();
}
