import {
  PasswordChange,
  ProfileChange,
  RoleRegistration,
  User,
} from '@mining-permits/contract/schemas/accounts';
import { Done } from '@mining-permits/contract/schemas/common';
import type { Api } from '../http/api';
import { Refusal } from '../refusal';
import type { Services } from '../services';
import { inAddressTurn } from './addressTurns';
import { limitGuesses } from './guesses';
import { hashPassword, passwordMatches, setPassword } from './passwords';
import { registerRole } from './registration';
import { presentUser, updateUser, visibleUser } from './users';

export function profileRoutes(api: Api, services: Services): void {
  const config = { access: 'user' } as const;
  const response = { 200: User };

  api.get(
    '/me',
    {
      config: { access: 'session' },
      schema: { summary: 'The signed-in user', response },
    },
    async request => presentUser(await visibleUser(request.context()))
  );

  api.post(
    '/me',
    {
      config,
      schema: {
        summary: 'Change the name or notification settings',
        body: ProfileChange,
        response,
      },
    },
    request => {
      const { name, notifications } = request.body;
      return request.write(
        'audit.profile_changed',
        ({ db, actor }) =>
          updateUser(db, actor.id, {
            name,
            alertNotice: notifications?.alerts,
          }),
        { note: name }
      );
    }
  );

  api.post(
    '/me/role-registration',
    {
      config,
      schema: { summary: 'Ask for a role', body: RoleRegistration, response },
    },
    request =>
      request.write(
        'audit.registered',
        context => registerRole(context, request.body),
        { note: request.body.role }
      )
  );

  api.post(
    '/me/password',
    {
      config,
      schema: {
        summary: 'Change the password, ending other sessions',
        body: PasswordChange,
        response: { 200: Done },
      },
    },
    request =>
      inAddressTurn(request, async () => {
        const { currentPassword, newPassword } = request.body;
        const passwordHash = await hashPassword(newPassword, 'newPassword');
        const user = await visibleUser(request.context());
        return limitGuesses(services, `password ${user.mobile}`, async () => {
          const matches = await passwordMatches(
            user.passwordHash,
            currentPassword
          );
          return request.write(
            'audit.password_changed',
            async ({ db, actor }) => {
              // Refused only here, as a retry holds the password that it replaced.
              if (!matches)
                throw new Refusal('wrong_password', {
                  field: 'currentPassword',
                });
              await setPassword(db, actor.id, passwordHash, actor.sessionId);
              return {};
            }
          );
        });
      })
  );
}
