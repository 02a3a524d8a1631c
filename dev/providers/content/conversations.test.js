import { CONVERSATIONS, findConversation } from './conversations';

describe.each(['en', 'ur', 'ur-Latn'])('in %s', language => {
  test.each(Object.keys(CONVERSATIONS))(
    'selects the %s topic for its own question',
    topic => {
      const expected = CONVERSATIONS[topic][language];

      const actual = findConversation({
        question: expected.question,
        language,
      });

      expect(actual).toBe(expected);
    },
  );
});
