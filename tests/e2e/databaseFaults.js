/**
 * Makes each SQL statement that contains `sqlText` fail with `message`, also after a reload. In a
 * browser, expo-sqlite posts each statement to a worker.
 */
export async function failStatements(page, { sqlText = "", message }) {
  await page.evaluate(interceptStatements, { sqlText, message });
  await page.addInitScript(interceptStatements, { sqlText, message });
}

function interceptStatements({ sqlText, message }) {
  const { postMessage } = Worker.prototype;
  Worker.prototype.postMessage = function postOrFail(request, ...parameters) {
    if (request.data?.source?.includes(sqlText)) throw new Error(message);
    postMessage.call(this, request, ...parameters);
  };
}
