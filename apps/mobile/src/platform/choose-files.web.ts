/** Opens the browser's file dialog. Cancelling gives no files. */
export function chooseFiles(settings: {
  accept: string;
  multiple?: boolean;
  capture?: string;
}): Promise<File[]> {
  const { capture, ...rest } = settings;
  const input = Object.assign(
    document.createElement('input'),
    { type: 'file', hidden: true },
    rest,
  );
  if (capture) input.setAttribute('capture', capture);
  document.body.append(input);
  return new Promise<File[]>((resolve) => {
    input.onchange = input.oncancel = () => resolve([...(input.files ?? [])]);
    input.click();
  }).finally(() => input.remove());
}
