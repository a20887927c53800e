/** A failed request. Its message holds no request data, so it is safe in a crash report. */
export class ApiError extends Error {
  /**
   * @param {string} code The server's error code, `offline` without a reply, or `server_error` for a reply without one.
   * @param {{ status: number, data?: import('./schema').components['schemas']['Error'] }} [response]
   */
  constructor(code, response) {
    super(`API request failed with code ${code} and status ${response?.status ?? 'none'}`);
    this.name = 'ApiError';
    this.code = code;
    this.status = response?.status;
    this.body = response?.data;
    this.fieldErrors = response?.data?.fieldErrors ?? {};
    this.details = response?.data?.details ?? {};
  }
}
