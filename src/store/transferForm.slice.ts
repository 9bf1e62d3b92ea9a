import { createSlice } from '@reduxjs/toolkit';

export const transferFormSlice = createSlice({
  name: 'transferForm',
  initialState: {},
  reducers: {},
});
