export function mountPanel(_rootElement: HTMLElement): void {}
