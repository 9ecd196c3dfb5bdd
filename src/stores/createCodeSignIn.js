/** Sign-in by emailed code. The backend reports the signed-in user to the session. */
export function createCodeSignIn(backend) {
  /** `{ email, code, token }` of a code that the server accepted, until its sign-in succeeds. */
  let acceptedCode = null;

  return {
    requestCode: (email) => backend.callFunction('requestCode', { email }),

    async verifyCode(email, code) {
      // A code works once, so a retry after a failed signIn must reuse its token.
      if (acceptedCode?.email !== email || acceptedCode.code !== code) {
        const { token } = await backend.callFunction('verifyCode', { email, code });
        acceptedCode = { email, code, token };
      }
      await backend.signIn(acceptedCode.token);
      acceptedCode = null;
    },
  };
}
