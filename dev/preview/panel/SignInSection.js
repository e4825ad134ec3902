import { useActionState } from 'react';
import { getErrorMessage } from '../../../utils/errorMessages.js';
import { TEST_LOGINS } from '../../sampleData.js';
import { listSmsMessages } from '../controlClient.js';
import { Section } from './fields.js';
import { usePolledValue } from './usePolledValue.js';

const VISIBLE_MESSAGE_COUNT = 3;

export function SignInSection({ simulator }) {
  const messages = usePolledValue(listSmsMessages, []);
  const [errorMessage, signIn, isSigningIn] = useActionState(async (_previousMessage, formData) => {
    const { auth, stores } = simulator.services;
    try {
      if (stores.session.getState().status === 'signedIn') {
        await auth.signOut();
      }
      await simulator.signIn(formData.get('phoneNumber'));
      return null;
    } catch (error) {
      return getErrorMessage(error);
    }
  }, null);

  return (
    <>
      <Section title="Test logins">
        <form action={signIn}>
          {TEST_LOGINS.map(({ displayName, phoneNumber }) => (
            <button
              className="primary"
              disabled={isSigningIn}
              key={phoneNumber}
              name="phoneNumber"
              value={phoneNumber}
            >
              {displayName}
            </button>
          ))}
        </form>
        <p>Both are in the sample group. For a new account, enter any number in the app.</p>
        {errorMessage && <p role="alert">{errorMessage}</p>}
      </Section>
      <Section title="SMS inbox">
        {messages.length === 0 && <p>Sign-in codes appear here.</p>}
        {messages.slice(0, VISIBLE_MESSAGE_COUNT).map(({ phoneNumber, code, receivedAt }) => (
          <div className="row" key={phoneNumber + receivedAt}>
            <span>{phoneNumber}</span>
            <code>{code}</code>
          </div>
        ))}
      </Section>
    </>
  );
}
