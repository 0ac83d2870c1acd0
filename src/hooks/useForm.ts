import { useReducer } from 'react';

/** State that is changed a field or two at a time. */
export function useForm<Form>(initial: Form): [Form, (changes: Partial<Form>) => void] {
  return useReducer((form: Form, changes: Partial<Form>) => ({ ...form, ...changes }), initial);
}
