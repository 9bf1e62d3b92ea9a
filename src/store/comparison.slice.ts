import { createSlice } from '@reduxjs/toolkit';

export const comparisonSlice = createSlice({
  name: 'comparison',
  initialState: {},
  reducers: {},
});
