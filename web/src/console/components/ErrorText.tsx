import { describeError } from '../../api/errors';

export function ErrorText({ error }: { error: Error | null }) {
  return (
    error && (
      <p className="error-text" role="alert">
        {describeError(error)}
      </p>
    )
  );
}
