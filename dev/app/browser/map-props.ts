import type { ComponentType, ReactNode } from 'react';

/** Passes the props of every instance of `component`, a `forwardRef` of React Native for Web, through `transform`. */
export function mapProps<Props>(component: ComponentType<Props>, transform: (props: Props) => Props): void {
  const forwardRef = component as unknown as { render(props: Props, ref: unknown): ReactNode };
  const { render } = forwardRef;
  forwardRef.render = (props, ref) => render(transform(props), ref);
}
