export const csv = (...lines) => `${lines.join('\n')}\n`;

/** Makes hosts who send a file with their choices, as the app does. */
export const uploader = (server) => async () => {
  const host = await server.newHost();

  async function send(file, choices = {}, query = '') {
    const body = new FormData();
    body.set('choices', JSON.stringify(choices));
    body.set('file', new Blob([file]));
    const headers = { Authorization: `Bearer ${host.tokens.access_token}` };
    return (await fetch(`${server.url}/uploads?${query}`, { method: 'POST', headers, body })).json();
  }

  async function succeed(...request) {
    const reply = await send(...request);
    if (reply.error) throw new Error(reply.error.message);
    return reply;
  }

  return {
    ...host,
    import: succeed,
    preview: (file, choices) => succeed(file, choices, 'dryRun=true'),
    refusal: async (file, choices) => (await send(file, choices)).error,
  };
};
