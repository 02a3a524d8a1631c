const { createParser } = require('eventsource-parser');

/** Returns the `{ event, data }` of each server-sent event in `text`. */
function parseEventStream(text) {
  const events = [];
  createParser({ onEvent: event => events.push(event) }).feed(text);
  return events;
}

module.exports = { parseEventStream };
