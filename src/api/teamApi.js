import { baseApi } from './baseApi';
import { paths } from './paths';

/** Joining or leaving a team changes the plan, the balance and the locked voices. */
const MEMBERSHIP_TAGS = ['Account', 'Ledger', 'Team', 'Voice'];

const teamApi = baseApi.injectEndpoints({
  endpoints: build => ({
    getTeam: build.query({
      query: () => paths.team,
      providesTags: ['Team'],
    }),
    createInvite: build.mutation({
      query: email => ({
        url: paths.teamInvites,
        method: 'POST',
        body: { email },
      }),
      invalidatesTags: ['Team'],
    }),
    acceptInvite: build.mutation({
      query: id => ({ url: paths.acceptTeamInvite(id), method: 'POST' }),
      invalidatesTags: MEMBERSHIP_TAGS,
    }),
    deleteInvite: build.mutation({
      query: id => ({ url: paths.teamInvite(id), method: 'DELETE' }),
      invalidatesTags: ['Account', 'Team'],
    }),
    removeMember: build.mutation({
      query: userId => ({ url: paths.teamMember(userId), method: 'DELETE' }),
      invalidatesTags: MEMBERSHIP_TAGS,
    }),
  }),
});

export const {
  useAcceptInviteMutation,
  useCreateInviteMutation,
  useDeleteInviteMutation,
  useGetTeamQuery,
  useRemoveMemberMutation,
} = teamApi;
