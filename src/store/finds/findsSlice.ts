import type { Reducer } from '@reduxjs/toolkit';

export const findsReducer: Reducer<object> = (state = {}) => state;
