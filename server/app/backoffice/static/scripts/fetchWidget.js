/** Resolves to the widget's text, or to null if the request fails or the session has ended. */
export async function fetchWidget(name, parameters) {
  try {
    const url = `/widgets/${name}?${new URLSearchParams(parameters)}`;
    const response = await fetch(url, {redirect: 'error'});
    return response.ok ? await response.text() : null;
  } catch {
    return null;
  }
}
