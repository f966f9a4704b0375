async function send(session) {
  const {editor, page} = session.root;
  const {files} = session.env.device;
  const unwritten = await session.journal.flush();
  const {name, sessionId: id, savedEdits, steps_path} = session;
  const hasJournal = session.was_shown && (await files.exists(steps_path));
  const [transfer, journal] = await Promise.all([
    page.sendFile(session.original_path),
    hasJournal ? page.sendFile(steps_path) : undefined,
  ]);
  // The user may have left by now, and the page may be meant for another document.
  if (!editor.holds(session)) {
    [transfer, journal].forEach(each => each && page.tell('endTransfer', each));
    throw new Error('The document was closed while it opened.');
  }
  const {format, edits} = await page.call('open', transfer, {
    name,
    id,
    journal,
    unwritten,
    savedEdits,
  });
  session.update({format, edit_count: edits});
}

async function replays(session) {
  try {
    await send(session);
  } catch (error) {
    if (error.code === 'bad-journal') {
      return false;
    }
    throw error;
  }
  // A journal that could not be written in full ends before the draft does.
  return session.edit_count >= session.parsedModel.edits;
}

/** Has the page show an EditSession: its file and its edits, or failing that, its draft. */
export async function showInPage(session) {
  if (!session.can_replay || !(await replays(session))) {
    await session.journal.drop();
    session.root.recovery.fallBackOnDraft(session);
    await send(session);
  }
}
