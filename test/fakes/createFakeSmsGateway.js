/** `messages` holds every attempt. `stubResult` sets the result of each attempt to one number. */
export function createFakeSmsGateway() {
  const messages = [];
  const resultsByNumber = new Map();
  return {
    messages,
    stubResult: (phone, result) => resultsByNumber.set(phone, result),
    async sendSms(message) {
      messages.push(message);
      return resultsByNumber.get(message.to) ?? { outcome: 'sent' };
    },
  };
}
