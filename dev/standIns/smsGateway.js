const DEV_SENDER_NUMBER = '+12025550199';

/** Unless Kannel is configured, logs each text and records it in Firestore. */
export function createSmsGatewayStandIn({ firestore, settings, productionAdapters }) {
  if (productionAdapters.smsGateway) return {};
  async function sendSms(message) {
    if (settings.FUNCTIONS_EMULATOR) console.log(`SMS to ${message.to}: ${message.text}`);
    await firestore.collection('recorded_sms').add(message);
    return { outcome: 'sent' };
  }
  return {
    smsGateway: { sendSms },
    defaultSmsSenderNumber: productionAdapters.defaultSmsSenderNumber ?? DEV_SENDER_NUMBER,
  };
}
