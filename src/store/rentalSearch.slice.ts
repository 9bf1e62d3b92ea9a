import { createSlice } from '@reduxjs/toolkit';

export const rentalSearchSlice = createSlice({
  name: 'rentalSearch',
  initialState: {},
  reducers: {},
});
