import { baseApi } from './baseApi';
import { paths } from './paths';

const reportsApi = baseApi.injectEndpoints({
  endpoints: build => ({
    createReport: build.mutation({
      query: body => ({ url: paths.reports, method: 'POST', body }),
    }),
  }),
});

export const { useCreateReportMutation } = reportsApi;
