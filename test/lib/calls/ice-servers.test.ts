import { iceServersFor } from '@/functions/calls/ice-servers';

afterEach(() => jest.restoreAllMocks());

test('with no relay set, no outside server is named', () => {
  jest.replaceProperty(process, 'env', {});
  expect(iceServersFor('call-1')).toEqual([]);
});

test('a relay gets a login that lasts an hour and names only the call', () => {
  jest.replaceProperty(process, 'env', {
    ICE_SERVER_URLS: ' turn:turn.lab.example:3478, turns:turn.lab.example:443?transport=tcp,',
    TURN_SECRET: 'shared',
  });
  jest.spyOn(Date, 'now').mockReturnValue(1_800_000_000_000);
  expect(iceServersFor('call-1')).toEqual([
    {
      urls: ['turn:turn.lab.example:3478', 'turns:turn.lab.example:443?transport=tcp'],
      username: '1800003600:call-1',
      // printf 1800003600:call-1 | openssl dgst -sha1 -hmac shared -binary | base64
      credential: 'xpp6ChcbMVVQlMRc9QMe6S7I78Y=',
    },
  ]);
});
