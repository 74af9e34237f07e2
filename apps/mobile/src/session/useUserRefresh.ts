import { useEffect } from "react";
import { api } from "@/api";
import { useAppDispatch } from "@/store/hooks";
import { userRefreshed } from "./sessionSlice";

/** Keeps the session's user, with their role and organisation, equal to the server's. */
export function useUserRefresh() {
  const dispatch = useAppDispatch();
  const { data } = api.endpoints.getMe.useQuery();

  useEffect(() => {
    if (data) dispatch(userRefreshed(data));
  }, [data, dispatch]);
}
