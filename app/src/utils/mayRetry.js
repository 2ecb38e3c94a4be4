/** Whether the same request could end differently. A refusal would only be repeated. */
export const mayRetry = ({ status }) => !(status >= 400 && status < 500) || [401, 408, 429].includes(status);
