import { useContext, type Context } from 'react';

export function useRequired<Value>(context: Context<Value | null>): Value {
  const value = useContext(context);
  if (value === null) throw new Error('This hook is used outside its provider.');
  return value;
}
