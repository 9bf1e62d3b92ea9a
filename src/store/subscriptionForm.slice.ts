import { createSlice } from '@reduxjs/toolkit';

export const subscriptionFormSlice = createSlice({
  name: 'subscriptionForm',
  initialState: {},
  reducers: {},
});
