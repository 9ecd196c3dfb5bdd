// A route records that an account texted a phone from a number, so that a reply finds the account.

import { AppError } from '../../domain/errors.js';
import { computeKeyedHash } from '../../server/keyedHash.js';

export const SMS_ROUTES = 'sms_routes';

/** Gateways write a number with "+", with "00" or with neither. */
export const extractPhoneDigits = (number) => number.replace(/\D/g, '').replace(/^00/, '');

function computeRouteHash(config, { senderNumber, phone }) {
  return computeKeyedHash(
    config,
    'sms_route',
    extractPhoneDigits(senderNumber),
    extractPhoneDigits(phone),
  );
}

/** Returns the number that `profile` texts from, or null when it cannot send SMS. */
export function getSenderNumber({ smsGateway, defaultSmsSenderNumber }, profile) {
  return smsGateway ? (profile.sms_sender_number ?? defaultSmsSenderNumber) : null;
}

export function requireSenderNumber(context, profile) {
  const senderNumber = getSenderNumber(context, profile);
  if (senderNumber === null)
    throw new AppError('sms_unconfigured', 'No SMS gateway or sender number is configured');
  return senderNumber;
}

/** Returns the arguments of the Firestore `set` that stores a route. */
export function buildRouteWrite({ firestore, config, clock }, { profileId, scope, ...numbers }) {
  const routeHash = computeRouteHash(config, numbers);
  return [
    firestore.collection(SMS_ROUTES).doc(`${routeHash}_${profileId}`),
    { route_hash: routeHash, profile_id: profileId, scope, sent_at: clock.now().toISOString() },
  ];
}

/** Resolves to the routes between the two numbers, most recent first. */
export async function listRoutes({ firestore, config }, numbers) {
  const { docs } = await firestore
    .collection(SMS_ROUTES)
    .where('route_hash', '==', computeRouteHash(config, numbers))
    .get();
  return docs
    .map((snapshot) => snapshot.data())
    .sort((left, right) => right.sent_at.localeCompare(left.sent_at));
}
