/** The value for an attribute that says something by being there. */
export const flag = isSet => (isSet ? '' : null);

/** The value for an attribute that holds data, if there is any. */
export const json = data => (data ? JSON.stringify(data) : null);
