import {failure} from './failures';

// No model's context is this small, so a lower count is not that of a full context.
const LEAST_CONTEXT = 1024;

/** Every word takes a token at least, so fewer tokens mean that the server dropped some. */
const droppedPartOf = (prompt, usage) =>
  usage?.prompt_tokens >= LEAST_CONTEXT &&
  usage.prompt_tokens < prompt.split(/\s+/).length;

/** The JSON of a reply, without the reasoning before it or the code fence around it. */
function jsonIn(content) {
  const reply = content.trimStart().startsWith('{')
    ? content
    : content.replace(/^[^]*?<\/think>/, '');
  return reply.slice(reply.indexOf('{'), reply.lastIndexOf('}') + 1);
}

/** The answer in a chat completion. A 200 can be a failure, and then this throws. */
export function readCompletion(completion, shape, prompt) {
  const {message, finish_reason: end} = completion?.choices?.[0] ?? {};
  if (message?.refusal || end === 'content_filter') {
    throw failure('refused');
  }
  if (end === 'length') {
    throw failure('cut-off');
  }
  if (droppedPartOf(prompt, completion?.usage)) {
    throw failure('too-long');
  }
  try {
    return shape.parse(JSON.parse(jsonIn(message.content)));
  } catch {
    throw failure('unreadable');
  }
}
