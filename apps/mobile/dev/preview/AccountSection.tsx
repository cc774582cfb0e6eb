import { QueryClient, useMutation } from '@tanstack/react-query';
import { useEffect, useState, type ReactElement } from 'react';
import { useStore } from 'zustand';

import { fetchSignInCode } from '../browser/devApi';
import type { DevControls } from '../browser/devControls';
import type { PhoneRemote } from '../browser/phoneRemote';
import type { SetupRequest } from '../demo/accountSetup';
import { SecondPhoneLink, takeInvitedEmail } from './SecondPhoneLink';
import { useSignedInEmail } from './signedInEmail';

const queryClient = new QueryClient();

function SignInCode({ codeRequest }: Pick<DevControls, 'codeRequest'>): ReactElement {
  const request = useStore(codeRequest);
  const [code, setCode] = useState<string | null>(null);
  useEffect(() => {
    if (request.email) fetchSignInCode(request.email).then(setCode, console.warn);
  }, [request]);

  if (!code) return <p>Or type any e-mail address in the app. Its code appears here.</p>;
  return (
    <div className="row">
      <span>Code for {request.email}</span>
      <output aria-label="Sign-in code">{code}</output>
    </div>
  );
}

function describeSetupError(error: Error): string {
  return error.name === 'ProjectLimitError'
    ? 'This account has no free project left. Delete one, or buy Pro in the app.'
    : `That did not work: ${error.message}`;
}

export function AccountSection({ phone }: { phone: PhoneRemote }): ReactElement {
  const email = useSignedInEmail();
  const {
    mutate: setUpAccount,
    isPending,
    error,
  } = useMutation(
    {
      async mutationFn(request: SetupRequest) {
        const [project] = await phone.setUpAccount(request);
        if (project) phone.openRoute(`/projects/${project.projectId}`);
      },
      networkMode: 'always',
    },
    queryClient,
  );

  useEffect(() => {
    const invitedEmail = takeInvitedEmail();
    if (invitedEmail) setUpAccount({ email: invitedEmail });
  }, [setUpAccount]);

  function loadDemoProject(): void {
    const newEmail = `demo.${crypto.randomUUID().slice(0, 6)}@example.com`;
    setUpAccount({ email: email ? undefined : newEmail, projects: ['demo'] });
  }

  const label = email ? 'Load demo project' : 'Sign in and load demo project';
  return (
    <section aria-label="Account">
      <button className="primary" disabled={isPending} onClick={loadDemoProject}>
        {isPending ? 'Setting up the phone…' : label}
      </button>
      {error && <p role="alert">{describeSetupError(error)}</p>}
      {email ? (
        <p>
          Signed in as {email}. <SecondPhoneLink />
        </p>
      ) : (
        <SignInCode codeRequest={phone.controls.codeRequest} />
      )}
    </section>
  );
}
