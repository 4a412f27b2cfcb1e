import { AuthApiError, AuthRetryableFetchError } from '@supabase/supabase-js';
import { sendAuthenticatedRequest } from './request';

const USER_ID = 'user-1';

function createSessionResponse(userId) {
  return { data: { session: { user: { id: userId } } }, error: null };
}

function createErrorResponse(error) {
  return { data: { session: null }, error };
}

function createServer(refreshResponse) {
  return {
    auth: {
      getSession: async () => createSessionResponse(USER_ID),
      refreshSession: async () => refreshResponse,
    },
  };
}

test('a request rejected with HTTP 401 is retried after a token refresh', async () => {
  const server = createServer(createSessionResponse(USER_ID));
  const sendRequest = jest.fn().mockResolvedValueOnce({ status: 401 }).mockResolvedValueOnce({ status: 200 });
  expect(await sendAuthenticatedRequest(server, USER_ID, sendRequest)).toEqual({ status: 200 });
});

test('a request is retried at most once', async () => {
  const sendRequest = jest.fn().mockResolvedValue({ status: 401 });
  await sendAuthenticatedRequest(createServer(createSessionResponse(USER_ID)), USER_ID, sendRequest);
  expect(sendRequest).toHaveBeenCalledTimes(2);
});

test.each([
  ['is rejected', 'signed-out', createErrorResponse(new AuthApiError('Invalid Refresh Token', 400))],
  [
    'has a network error',
    'unreachable',
    createErrorResponse(new AuthRetryableFetchError('Failed to fetch', 0)),
  ],
  ['returns the session of another user', 'signed-out', createSessionResponse('user-2')],
])(
  'if the token refresh %s, the request fails as "%s" without a retry',
  async (_, trouble, refreshResponse) => {
    const sendRequest = jest.fn().mockResolvedValue({ status: 401 });
    const request = sendAuthenticatedRequest(createServer(refreshResponse), USER_ID, sendRequest);
    await expect(request).rejects.toMatchObject({ trouble });
    expect(sendRequest).toHaveBeenCalledTimes(1);
  },
);
