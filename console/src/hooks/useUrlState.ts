import { useSearchParams } from 'react-router';
import type { z } from 'zod';

/** A value in the URL's query, so that it survives a reload and Back. An invalid one reads as `defaultValue`. */
export function useUrlState<Value extends string>(
  name: string,
  schema: z.ZodType<Value>,
  defaultValue: Value,
): [Value, (value: Value) => void] {
  const [searchParams, setSearchParams] = useSearchParams();

  function setValue(value: Value): void {
    setSearchParams(
      { ...Object.fromEntries(searchParams), [name]: value },
      { replace: true },
    );
  }

  return [
    schema.safeParse(searchParams.get(name)).data ?? defaultValue,
    setValue,
  ];
}
