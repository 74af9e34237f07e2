DROP FUNCTION make_id, make_client_id, get_org_id, get_department_id, get_user_id, pick_index, pick_text, pick_member_id, make_title,
    get_now, get_today, spread_time;
